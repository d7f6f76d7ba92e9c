"""Each diagram kind has a module whose `create_figure` returns a Figure of types/diagram.ts."""
