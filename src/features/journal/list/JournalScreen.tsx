import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { goToTab } from '@/components/navigation';
import { Screen } from '@/components/screen/Screen';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { ScreenTitle } from '@/components/screen/ScreenTitle';
import { EmptyState } from '@/components/states/EmptyState';
import { Touchable } from '@/components/Touchable';
import { EMPTY_JOURNAL_FILTER } from '@/domain/reading';
import { ShareJournalPdfButton } from '@/features/pdf';

import { JournalList } from './JournalList';
import { useSavedReadingCount } from './useSavedReadingCount';

const FLOATING_BUTTON_CLEARANCE = 64;
const FLOATING_BUTTON_STYLE = { boxShadow: '0 3px 10px rgba(0, 0, 0, 0.28)' };

export function JournalScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_JOURNAL_FILTER);
  const readingCount = useSavedReadingCount();
  const startCast = { label: t('cast.start'), onPress: () => goToTab('/cast') };

  const title = (
    <ScreenTitle
      overline={
        readingCount ? t('journal.readingCount', { count: readingCount }) : t('journal.overline')
      }
      title={t('journal.title')}
    />
  );

  if (readingCount === 0) {
    return (
      <Screen>
        {title}
        <EmptyState
          runeId="berkano"
          title={t('journal.empty.title')}
          message={t('journal.empty.message')}
          action={startCast}
        />
      </Screen>
    );
  }
  return (
    <ScreenFrame>
      <JournalList
        filter={filter}
        onChangeFilter={setFilter}
        bottomClearance={FLOATING_BUTTON_CLEARANCE}
        title={
          <View className="-mr-2 flex-row items-end">
            <View className="flex-1">{title}</View>
            <ShareJournalPdfButton filter={filter} />
          </View>
        }
      />
      <Touchable
        {...startCast}
        style={FLOATING_BUTTON_STYLE}
        className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-card bg-primary"
      >
        <Icon name="plus" size={26} color="onPrimary" />
      </Touchable>
    </ScreenFrame>
  );
}
