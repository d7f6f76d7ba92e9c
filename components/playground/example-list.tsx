import type { ReactNode } from 'react';

import { GroupedList, type ListSection } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { ACCENT_COLORS } from '@/constants/colors';
import { loadExamplePrograms } from '@/services/curriculum';
import type { Program } from '@/types/learner';

const EXAMPLE_THEMES = {
  lesson: { title: 'From this lesson', icon: 'book', accentColor: ACCENT_COLORS.blue },
  games: { title: 'Games', icon: 'game-controller', accentColor: ACCENT_COLORS.coral },
  text: { title: 'Text', icon: 'text', accentColor: ACCENT_COLORS.purple },
  numbers: { title: 'Numbers', icon: 'calculator', accentColor: ACCENT_COLORS.cyan },
  work: { title: 'Work', icon: 'briefcase', accentColor: ACCENT_COLORS.orange },
} as const;

type ListedProgram = Program & { id: string; summary: string; theme: keyof typeof EXAMPLE_THEMES };

function createSections(lessonExample?: Program): ListSection<ListedProgram>[] {
  const programs: ListedProgram[] = [...loadExamplePrograms()];
  if (lessonExample) {
    programs.push({
      ...lessonExample,
      id: 'lesson-example',
      theme: 'lesson',
      summary: 'The original, without your changes.',
    });
  }
  return Object.entries(EXAMPLE_THEMES)
    .map(([theme, { title }]) => ({
      title,
      items: programs.filter((program) => program.theme === theme),
    }))
    .filter((section) => section.items.length > 0);
}

interface ExampleListProps {
  lessonExample?: Program;
  onSelect: (program: Program) => void;
}

export function ExampleList({ lessonExample, onSelect }: ExampleListProps): ReactNode {
  return (
    <GroupedList
      sections={createSections(lessonExample)}
      renderItem={(program) => {
        const { icon, accentColor } = EXAMPLE_THEMES[program.theme];
        return (
          <ListRow
            label={`${program.title}. ${program.summary}`}
            title={program.title}
            subtitle={program.summary}
            leading={<IconTile icon={icon} accentColor={accentColor} size={36} />}
            onPress={() => onSelect(program)}
          />
        );
      }}
    />
  );
}
