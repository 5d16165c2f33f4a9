import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, type TextVariant } from '@/components/AppText';
import type { Rune } from '@/content/schemas';
import { useLanguage } from '@/i18n/useLanguage';

const NAME_SOURCES = ['oldEnglish', 'oldNorse', 'gothic'] as const;
const POEMS = ['oldEnglish', 'norwegian', 'icelandic'] as const;

type Props = {
  rune: Rune;
};

/** The attested names of `rune` and the summaries of its poem stanzas. */
export function RuneSources({ rune }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-x-6 gap-y-2">
        {/* Lora lacks some letters of these names, so they are set in Inter. */}
        {NAME_SOURCES.map((source) => (
          <LabeledText
            key={source}
            variant="bodyStrong"
            label={t(`library.rune.nameSources.${source}`)}
            text={rune.attestedNames[source]}
          />
        ))}
        <LabeledText
          variant="bodyStrong"
          label={t('library.rune.transliteration')}
          text={rune.transliteration}
        />
      </View>
      {POEMS.map((poem) => (
        <LabeledText
          key={poem}
          variant="content"
          label={t(`library.rune.poems.${poem}`)}
          text={rune.poemSummaries[poem]?.[language] ?? null}
        />
      ))}
    </View>
  );
}

type LabeledTextProps = {
  label: string;
  text: string | null;
  variant: TextVariant;
};

function LabeledText({ label, text, variant }: LabeledTextProps): ReactNode {
  if (text === null) return null;
  return (
    <View>
      <AppText variant="caption" color="onHistorical">
        {label}
      </AppText>
      <AppText variant={variant}>{text}</AppText>
    </View>
  );
}
