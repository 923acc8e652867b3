import type {ComponentProps, ReactElement} from 'react';
import {Button} from 'components/Button';
import {useTranslation} from 'i18n';
import {usePlayedHere} from './usePlayedHere';

export {usePlayedHere};

interface PlayedHereButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'size' | 'style'
> {
  venueId: string;
}

export function PlayedHereButton({
  venueId,
  ...props
}: PlayedHereButtonProps): ReactElement {
  const {t} = useTranslation();
  const {confirmVenue, isConfirming} = usePlayedHere();
  return (
    <Button
      testID="played-here"
      variant="accent"
      icon="check-circle-outline"
      label={t('venues.page.playedHere')}
      loading={isConfirming}
      onPress={() => confirmVenue(venueId)}
      {...props}
    />
  );
}
