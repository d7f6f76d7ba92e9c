id: road-trip-playlist
title: A fair playlist
track: everyday
topic: Lists
difficulty: medium
lessonIds: [while-loops, aliases-and-copies, nested-data]
body: |
  Everyone in the car has a list of songs, and `wishes` holds those
  lists. Return one playlist.

  People take turns, in order. On your turn, add your first song that is
  not in the playlist yet. If you have none left, you are skipped. Carry
  on until every song is in. Titles match exactly, and any list may be
  empty.

  `[["A", "B", "C"], ["A", "D"]]` gives `["A", "D", "B", "C"]`.
starterCode: |
  def mix_playlist(wishes):
solution: |
  def mix_playlist(wishes):
      playlist = []
      while True:
          size = len(playlist)
          for songs in wishes:
              for song in songs:
                  if song not in playlist:
                      playlist.append(song)
                      break
          if len(playlist) == size:
              return playlist
incorrectSolutions:
  - |
    def mix_playlist(wishes):
        playlist = []
        while True:
            size = len(playlist)
            for songs in wishes:
                for song in songs:
                    if song not in playlist:
                        playlist.append(song)
                        continue
            if len(playlist) == size:
                return playlist
tests:
  - testCode: |
      result = mix_playlist(
          [["A", "B", "C"], ["A", "D"]])
      print(list(result))
    expectedStdout: '[''A'', ''D'', ''B'', ''C'']'
  - testCode: |
      result = mix_playlist(
          [["X"], [], ["Y", "Z", "W"]])
      print(list(result))
    expectedStdout: '[''X'', ''Y'', ''Z'', ''W'']'
  - testCode: print(list(mix_playlist([])))
    expectedStdout: '[]'
  - testCode: |
      result = mix_playlist([["B", "B", "A"]])
      print(list(result))
    expectedStdout: '[''B'', ''A'']'
    hidden: true
  - testCode: |
      result = mix_playlist(
          [["A", "B", "E"], ["B", "F"],
           ["B", "A", "C", "D"]])
      print(list(result))
    expectedStdout: '[''A'', ''B'', ''C'', ''E'', ''F'', ''D'']'
    hidden: true
hints:
  - Work in rounds, and stop after a round in which nobody adds a song.
  - For each person, loop over their songs and `break` as soon as you have added one.
  - Note `size = len(playlist)` before a round, and return if it is the same afterwards.
discussion:
  approach: Taking turns like this is called round robin. Stopping when a whole round changes nothing saves you from tracking who has run out.
  cost: Every turn rereads old songs and searches the playlist for each. That is fine for a car journey, but slow for thousands of songs.
  alternative: |
    Put the people in a queue. An iterator remembers how far each has got,
    and a set remembers what has been played.

    ```python
    from collections import deque

    def mix_playlist(wishes):
        queue = deque(map(iter, wishes))
        played = set()
        while queue:
            songs = queue.popleft()
            for song in songs:
                if song not in played:
                    played.add(song)
                    queue.append(songs)
                    yield song
                    break
    ```
