import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '@domain/account/profile';
import { Avatar, Button, Column, ListGroup, ListRow, Screen, Section, Text } from '@/components';
import { callNumber, writeMail } from '@/components/links';
import { liveJob, useDriver } from '@/modules/driver';
import { useServices } from '@/services/services';
import { LegalLinks, useSession } from '@/modules/auth';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DetailsSheet } from './DetailsSheet';
import { DisplaySettings } from './DisplaySettings';
import { SignOutSheet } from './SignOutSheet';
import { styles } from './styles';

export function ProfileScreen(): ReactElement | null {
  const { t } = useTranslation(['profile', 'account', 'favourites', 'payment']);
  const navigation = useNavigation();
  const { operator } = useServices();
  const { user, mode } = useSession();
  const driving = mode === 'driver';
  const onJob = useDriver(liveJob) !== null && driving;
  const [sheet, setSheet] = useState<'details' | 'signOut' | 'delete' | null>(null);
  if (!user) return null;

  const close = (): void => setSheet(null);
  const edit = (): void => setSheet('details');
  return (
    <Screen>
      <Column gap="xs" style={styles.identity}>
        <Avatar large name={user.name} />
        <Text variant="title" role="heading" align="center">
          {user.name}
        </Text>
        <Text tone="muted" align="center">
          {user.email}
        </Text>
      </Column>
      {user.roles.includes('driver') && <ModeSwitch driving={driving} onJob={onJob} />}

      <ListGroup>
        <ListRow
          icon="star-outline"
          title={t('favourites:title')}
          onPress={() => navigation.navigate('Favourites')}
        />
        <ListRow
          icon="card-outline"
          title={t('payment:title')}
          onPress={() => navigation.navigate('PaymentMethods')}
        />
      </ListGroup>
      <Section title={t('details')}>
        <ListGroup>
          <ListRow
            icon="person-outline"
            title={t('account:fields.name')}
            detail={user.name}
            onPress={edit}
          />
          <ListRow
            icon="call-outline"
            title={t('account:fields.phone')}
            detail={formatPhone(user.phone)}
            onPress={edit}
          />
          <ListRow
            icon="receipt-outline"
            title={t('account:fields.receiptEmail')}
            detail={user.receiptEmail}
            onPress={edit}
          />
        </ListGroup>
      </Section>
      <DisplaySettings textScale={user.textScale} />
      <Section title={t('help')}>
        <ListGroup>
          <ListRow
            icon="headset-outline"
            title={t('callUs')}
            detail={formatPhone(operator.phone)}
            onPress={() => callNumber(operator.phone)}
          />
          <ListRow
            icon="mail-outline"
            title={t('emailUs')}
            detail={operator.email}
            onPress={() => writeMail(operator.email)}
          />
          <ListRow
            icon="map-outline"
            title={t('credits.title')}
            onPress={() => navigation.navigate('Credits')}
          />
        </ListGroup>
      </Section>
      <LegalLinks />
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          title={t('signOut.action')}
          onPress={() => setSheet('signOut')}
        />
        <ListRow
          danger
          icon="trash-outline"
          title={t('deletion.action')}
          onPress={() => setSheet('delete')}
        />
      </ListGroup>
      <Text tone="muted" align="center">
        {t('runBy', { name: operator.name })}
      </Text>

      {sheet === 'details' && <DetailsSheet user={user} onClose={close} />}
      {sheet === 'signOut' && <SignOutSheet onJob={onJob} onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
    </Screen>
  );
}

function ModeSwitch({ driving, onJob }: { driving: boolean; onJob: boolean }): ReactElement {
  const { t } = useTranslation('profile');
  if (onJob)
    return (
      <Text tone="muted" align="center">
        {t('onJob')}
      </Text>
    );
  return (
    <Button
      variant="outlined"
      icon="swap-horizontal"
      label={t(driving ? 'toRider' : 'toDriver')}
      onPress={() => useSession.setState({ mode: driving ? 'rider' : 'driver' })}
    />
  );
}
