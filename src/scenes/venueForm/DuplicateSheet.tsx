import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {VenueCard} from 'components/VenueCard';
import {useTranslation} from 'i18n';
import type {VenueFormViewModel} from './useVenueFormViewModel';

export function DuplicateSheet({
  viewModel,
}: {
  viewModel: VenueFormViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const {duplicate} = viewModel;
  return (
    <Sheet
      testID="duplicate-warning"
      visible={viewModel.isWarningVisible}
      title={t('venues.duplicate.title')}
      onClose={viewModel.closeWarning}>
      {duplicate && (
        <>
          <Text color="textSecondary">{t('venues.duplicate.message')}</Text>
          <VenueCard venue={duplicate} />
          <Button
            testID="open-duplicate"
            variant="accent"
            label={t('venues.duplicate.open')}
            onPress={() => viewModel.openDuplicate(duplicate.id)}
          />
          <Button
            testID="add-anyway"
            label={t(
              viewModel.isEditing
                ? 'venues.duplicate.save'
                : 'venues.duplicate.add',
            )}
            onPress={viewModel.submitDespiteDuplicate}
          />
        </>
      )}
    </Sheet>
  );
}
