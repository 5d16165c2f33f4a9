import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { OriginLabel } from '@/components/OriginLabel';
import { RuneGlyph } from '@/components/runes/RuneGlyph';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { Section } from '@/components/Section';
import { ABOUT_RUNES_PAGE } from '@/content/aboutRunesPage';
import { RUNE_IDS } from '@/domain/rune';
import { useLanguage } from '@/i18n/useLanguage';

export function AboutRunesScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { introduction, sections, sourcesNote, sources } = ABOUT_RUNES_PAGE;

  return (
    <Screen header={<ScreenHeader title={t('library.about.title')} />}>
      <Card variant="hero" className="gap-5 py-6">
        <View className="flex-row flex-wrap gap-y-4">
          {RUNE_IDS.map((runeId) => (
            <View key={runeId} className="w-[12.5%] items-center">
              <RuneGlyph runeId={runeId} height={30} color="heroAccent" />
            </View>
          ))}
        </View>
        <AppText variant="prompt" color="onHero" className="text-center">
          {introduction[language]}
        </AppText>
      </Card>
      {sections.map(({ id, kind, title, paragraphs }) => (
        <Card
          key={id}
          variant={kind === 'historical' ? 'historical' : 'surface'}
          className="gap-2.5"
        >
          {kind !== 'note' && <OriginLabel origin={kind} />}
          <AppText role="heading" variant="section">
            {title[language]}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph.en} variant="content">
              {paragraph[language]}
            </AppText>
          ))}
        </Card>
      ))}
      <Section title={t('library.about.sources')}>
        <AppText>{sourcesNote[language]}</AppText>
        {sources.map((source) => (
          <AppText key={source.en} variant="caption" color="textMuted">
            {source[language]}
          </AppText>
        ))}
      </Section>
    </Screen>
  );
}
