import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { InputFileChips } from '@/components/files/file-chips';
import { ExampleActions } from '@/components/lesson/example-actions';
import { CodeCard } from '@/components/markdown/code-card';
import { BackButton, SearchButton } from '@/components/navigation/header-buttons';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { InlineText } from '@/components/ui/inline-text';
import { Column, Row } from '@/components/ui/layout';
import { PixelIcon } from '@/components/ui/pixel-icon';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { FONTS } from '@/constants/theme';
import { getEntryDraftId, getEntryTitle, getQualifiedName } from '@/domain/reference/entry';
import { partitionSignature } from '@/domain/reference/signature';
import { createThemedStyles } from '@/hooks/use-theme';
import { loadReferenceEntry } from '@/services/curriculum';
import type { ScreenProps } from '@/types/navigation';
import type { ReferenceEntry } from '@/types/reference';

import { ParameterList } from './parameter-list';
import { RelatedLinks } from './related-links';

export function ReferenceEntryScreen({ route }: ScreenProps<'ReferenceEntry'>): ReactNode {
  const entry = loadReferenceEntry(route.params.entryId);
  const { id, summary, parameters, example, mistake } = entry;
  return (
    <Screen>
      <Header title="Reference" leading={<BackButton />} trailing={<SearchButton />} />
      <ScreenBody hasBottomInset>
        <EntryHeading entry={entry} />
        <InlineText spans={summary} />
        {parameters.length > 0 && <ParameterList parameters={parameters} />}
        <InputFileChips inputFiles={example.inputFiles} />
        <CodeCard
          code={example.code}
          output={example.expectedOutput}
          errorText={example.expectedError}
        />
        <ExampleActions
          step={{ ...example, id: getEntryDraftId(id), title: getEntryTitle(entry) }}
        />
        {mistake && (
          <Card color="rewardSurface">
            <Row>
              <PixelIcon name="bulb" size={36} />
              <Column gap="none" isFlexible>
                <AppText variant="captionStrong">Watch out</AppText>
                <InlineText spans={mistake} variant="bodySmall" />
              </Column>
            </Row>
          </Card>
        )}
        <RelatedLinks entry={entry} />
      </ScreenBody>
    </Screen>
  );
}

function EntryHeading({ entry }: { entry: ReferenceEntry }): ReactNode {
  const styles = useStyles();
  const { topic, kind, name, signature } = entry;
  const [before, match, after] = partitionSignature(signature ?? getQualifiedName(entry), name);
  const isNameInSignature = match !== '' && kind !== 'term';
  return (
    <Column gap="xs">
      <AppText variant="label" color="textSecondary">
        {topic} · {kind === 'builtin' ? 'built-in' : kind}
      </AppText>
      {isNameInSignature ? (
        <AppText role="heading" variant="heading" style={styles.signature}>
          {before}
          <Text style={styles.name}>{match}</Text>
          {after}
        </AppText>
      ) : (
        <>
          <AppText role="heading" variant="title">
            {name}
          </AppText>
          {signature && <AppText variant="code">{signature}</AppText>}
        </>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  signature: { fontFamily: FONTS.code },
  name: { color: colors.link },
}));
