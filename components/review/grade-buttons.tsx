import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { BevelPressable } from '@/components/ui/bevel-pressable';
import { Row } from '@/components/ui/layout';
import type { ReviewGrade } from '@/domain/review/scheduling';
import { playSelectionHaptic } from '@/services/haptics';

const GRADE_OPTIONS = [
  { grade: 'again', title: 'Again', caption: 'Forgot', tone: 'danger' },
  { grade: 'hard', title: 'Hard', caption: 'Struggled', tone: 'reward' },
  { grade: 'good', title: 'Good', caption: 'Knew it', tone: 'success' },
  { grade: 'easy', title: 'Easy', caption: 'Instantly', tone: 'primary' },
] as const;

export function GradeButtons({ onGrade }: { onGrade: (grade: ReviewGrade) => void }): ReactNode {
  return (
    <Row style={styles.row}>
      {GRADE_OPTIONS.map(({ grade, title, caption, tone }) => (
        <BevelPressable
          key={grade}
          aria-label={`${title}, ${caption}`}
          tone={tone}
          style={styles.button}
          faceStyle={styles.face}
          onPress={() => {
            playSelectionHaptic();
            onGrade(grade);
          }}
        >
          <AppText
            variant="button"
            color="onAccent"
            numberOfLines={1}
            adjustsFontSizeToFit
            isScaleCapped
          >
            {title}
          </AppText>
          <AppText variant="tab" color="onAccent" allowFontScaling={false}>
            {caption}
          </AppText>
        </BevelPressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  button: { flex: 1, minHeight: 64 },
  face: { flexDirection: 'column' },
});
