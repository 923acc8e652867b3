import type {ReactElement} from 'react';
import {useController, useWatch, type Control} from 'react-hook-form';
import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {ChipGroup} from 'components/ChipGroup';
import {CountryField} from 'components/CountryField';
import {OwnerNameField} from 'components/OwnerNameField';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {SKILLS, type ProfileFormValues} from '../profileForm';
import {styles} from '../styles';

export function IdentityFields({
  control,
}: {
  control: Control<ProfileFormValues>;
}): ReactElement {
  const {t} = useTranslation();
  const displayName = useWatch({control, name: 'displayName'});
  const country = useController({control, name: 'country'}).field;
  const skill = useController({control, name: 'skill'}).field;

  return (
    <>
      <Card style={styles.introduction}>
        <Avatar name={displayName} size={52} />
        <Text
          variant="caption"
          color="textMuted"
          style={styles.introductionText}>
          {t('account.profile.visibility')}
        </Text>
      </Card>
      <OwnerNameField
        testID="display-name"
        control={control}
        name="displayName"
        label={t('account.profile.displayName')}
      />
      <CountryField
        label={t('account.profile.country')}
        value={country.value}
        onChange={country.onChange}
      />
      <ChipGroup
        label={t('account.profile.skill')}
        options={SKILLS.map(value => ({
          value,
          label: t(`common.skills.${value}`),
          testID: `skill-${value}`,
        }))}
        value={skill.value}
        onChange={skill.onChange}
      />
    </>
  );
}
