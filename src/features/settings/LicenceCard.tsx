import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { Touchable } from '@/components/Touchable';

type Props = {
  name: string;
  /** The bundled works that the licence covers. */
  works: readonly { name: string; notice: string }[];
  paragraphs: readonly string[];
};

export function LicenceCard({ name, works, paragraphs }: Props): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <ListGroup>
      <View className="gap-2.5 p-4">
        <AppText role="heading" variant="overline" color="accent">
          {name}
        </AppText>
        {works.map((work) => (
          <View key={work.name} className="gap-0.5">
            <AppText variant="cardTitle">{work.name}</AppText>
            <AppText variant="caption" color="textMuted">
              {work.notice}
            </AppText>
          </View>
        ))}
      </View>
      <Touchable
        label={`${t('settings.licences.readText')}, ${name}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-[52px] flex-row items-center gap-3 px-4 py-2"
      >
        <AppText variant="bodyStrong" color="accent" className="flex-1">
          {t('settings.licences.readText')}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="accent" />
      </Touchable>
      {isExpanded && (
        <View className="gap-2.5 p-4">
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} variant="caption" accessibilityLanguage="en">
              {paragraph}
            </AppText>
          ))}
        </View>
      )}
    </ListGroup>
  );
}
