import type {ReactElement} from 'react';
import {Avatar} from 'components/Avatar';
import {EmptyState} from 'components/EmptyState';
import {Icon} from 'components/Icon';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import {SectionFallback} from 'components/LoadState';
import {useListContactsQuery, type PlayerReference} from 'data/api';
import {useLoadStatus} from 'data/api/useLoadStatus';
import {selectContacts} from 'data/community/contacts';
import {useAppSelector} from 'data/redux/hooks';
import {useTranslation} from 'i18n';

export interface ContactListProps {
  selectedId: string | null;
  onSelect: (contact: PlayerReference) => void;
}

export function ContactList({
  selectedId,
  onSelect,
}: ContactListProps): ReactElement {
  const {t} = useTranslation();
  const query = useListContactsQuery();
  const status = useLoadStatus(query);
  const contacts = useAppSelector(selectContacts);

  if (contacts.length === 0) {
    return status === 'ready' ? (
      <EmptyState
        testID="no-contacts"
        illustration="players"
        title={t('community.contacts.emptyTitle')}
        message={t('community.contacts.emptyMessage')}
      />
    ) : (
      <SectionFallback status={status} onRetry={query.refetch} />
    );
  }
  return (
    <ListGroup>
      {contacts.map(contact => (
        <ListRow
          key={contact.id}
          testID="contact-row"
          leading={<Avatar name={contact.displayName} />}
          title={contact.displayName}
          trailing={
            contact.id === selectedId && <Icon name="check" color="success" />
          }
          onPress={() => onSelect(contact)}
        />
      ))}
    </ListGroup>
  );
}
