import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BackButton, SearchButton } from '@/components/navigation/header-buttons';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { Mascot } from '@/components/ui/mascot';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ACCENT_COLORS } from '@/constants/colors';
import { PRIVACY_HEADLINE, PRIVACY_SECTIONS, PRIVACY_SUMMARY } from '@/constants/privacy-statement';
import { CARD_PADDING } from '@/constants/theme';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Privacy" leading={<BackButton />} trailing={<SearchButton />} />
      <ScreenBody hasBottomInset>
        <Card color="successSurface">
          <Row>
            <Mascot pose="idle" size={96} />
            <AppText role="heading" variant="title" isScaleCapped style={styles.title}>
              {PRIVACY_HEADLINE}
            </AppText>
          </Row>
          <AppText>{PRIVACY_SUMMARY}</AppText>
        </Card>
        <ListGroup>
          {PRIVACY_SECTIONS.map(({ title, icon, text }) => (
            <Column key={title} gap="sm" style={styles.section}>
              <Row>
                <IconTile icon={icon} size={36} accentColor={ACCENT_COLORS.green} />
                <AppText role="heading" variant="strong" style={styles.title}>
                  {title}
                </AppText>
              </Row>
              <AppText variant="bodySmall" color="textSecondary">
                {text}
              </AppText>
            </Column>
          ))}
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  section: { padding: CARD_PADDING },
});
