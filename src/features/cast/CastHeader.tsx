import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { goBack } from '@/components/navigation';
import { Dialog } from '@/components/overlays/Dialog';
import { CONTENT_COLUMN_CLASS } from '@/components/screen/ScreenFrame';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { StepProgress } from '@/components/StepProgress';
import { getSpread } from '@/content/spreadCatalog';
import type { Reading } from '@/domain/reading';
import { useLanguage } from '@/i18n/useLanguage';
import { useRuntime } from '@/state/runtimeContext';
import { useRetryableAction } from '@/state/useRetryableAction';

import { discardDraft } from './castActions';
import { CAST_STEPS, type CastStep } from './castSteps';

type Props = {
  draft: Reading;
  step: CastStep;
};

export function CastHeader({ draft, step }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const runtime = useRuntime();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const discardCast = useRetryableAction(async () => {
    await discardDraft(runtime);
    goBack();
  });

  return (
    <View className="pb-4">
      <ScreenHeader
        leaveIcon="close"
        title={getSpread(draft.spreadId).names[language]}
        actions={
          <IconButton
            icon="trash-can-outline"
            iconSize={22}
            color="textMuted"
            label={t('cast.discard.button')}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        }
      />
      <View className={CONTENT_COLUMN_CLASS}>
        <StepProgress stepNumber={CAST_STEPS.indexOf(step) + 1} stepCount={CAST_STEPS.length} />
      </View>
      {isConfirmingDiscard && (
        <Dialog
          title={t('cast.discard.title')}
          message={t('cast.discard.message')}
          actions={[
            { label: t('cast.discard.confirm'), isDestructive: true, onPress: discardCast.run },
          ]}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </View>
  );
}
