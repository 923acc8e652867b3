import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {useAcceptCommunityRulesMutation} from 'data/api';
import {useTranslation} from 'i18n';
import {getErrorMessage} from 'i18n/errors';

export function AcceptRulesButton({
  onAccepted,
}: {
  onAccepted?: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const [sendAcceptance, request] = useAcceptCommunityRulesMutation();

  async function acceptRules(): Promise<void> {
    const {error} = await sendAcceptance();
    if (!error) {
      onAccepted?.();
    }
  }

  return (
    <>
      {request.error && (
        <Banner tone="error" message={getErrorMessage(request.error, t)} />
      )}
      <Button
        testID="accept-rules"
        variant="accent"
        icon="handshake-outline"
        label={t('community.rules.accept')}
        loading={request.isLoading}
        onPress={acceptRules}
      />
    </>
  );
}
