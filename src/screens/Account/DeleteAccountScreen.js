import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  Button,
  Header,
  ListGroup,
  ListRow,
  Notice,
  OfflineHint,
  Screen,
  StateView,
  SuccessView,
} from '../../components/common';
import { ConfirmationDialog } from '../../components/modals';
import { signedOut } from '../../features/auth/authSlice';
import { formatPhoneNumber } from '../../features/auth/phone';
import { useCurrentUser } from '../../features/auth/useCurrentUser';
import { useRequireSignIn } from '../../features/auth/useRequireSignIn';
import { ROUTES } from '../../navigation/routes';
import { navigateToTab } from '../../navigation/tabs';
import { useDeleteMeMutation } from '../../store';
import { getErrorMessage } from '../../utils';

const CONSEQUENCES = [
  { name: 'activity', icon: 'message-text-outline' },
  { name: 'media', icon: 'image-multiple-outline' },
  { name: 'firm', icon: 'storefront-outline', requiresFirm: true },
  { name: 'records', icon: 'shield-outline' },
];

const DeletionRequest = ({ header, user, onDeleted }) => {
  const { t } = useTranslation();
  const [deleteMe, { error, isLoading }] = useDeleteMeMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteAccount = async () => {
    const result = await deleteMe();
    setIsConfirming(false);
    if (!result.error) {
      onDeleted();
    }
  };

  return (
    <Screen
      scrollable
      header={header}
      footer={
        <>
          {error && <Notice tone="red" message={getErrorMessage(error)} />}
          <OfflineHint />
          <Button
            variant="danger"
            label={t('account.deletion.action')}
            requiresNetwork
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <Notice
        tone="amber"
        title={t('account.deletion.warningTitle')}
        message={t('account.deletion.warningBody', {
          phone: formatPhoneNumber(user.phone),
        })}
      />
      <ListGroup>
        {CONSEQUENCES.filter(
          ({ requiresFirm }) => !requiresFirm || user.firmId,
        ).map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`account.deletion.${name}Title`)}
            subtitle={t(`account.deletion.${name}Body`)}
          />
        ))}
      </ListGroup>
      <ConfirmationDialog
        visible={isConfirming}
        destructive
        icon="delete-outline"
        title={t('account.deletion.confirmTitle')}
        body={t('account.deletion.confirmBody')}
        confirmLabel={t('account.deletion.confirm')}
        loading={isLoading}
        requiresNetwork
        onConfirm={deleteAccount}
        onCancel={() => setIsConfirming(isLoading)}
      />
    </Screen>
  );
};

export const DeleteAccountScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const requireSignIn = useRequireSignIn();
  const [isDeleted, setIsDeleted] = useState(false);
  const header = <Header title={t('account.deletion.title')} />;

  const finishDeletion = () => {
    setIsDeleted(true);
    dispatch(signedOut());
  };

  if (isDeleted) {
    return (
      <Screen header={header}>
        <SuccessView
          title={t('account.deletion.doneTitle')}
          body={t('account.deletion.doneBody')}
          actionLabel={t('common.done')}
          onAction={() => navigateToTab(navigation, ROUTES.Home)}
        />
      </Screen>
    );
  }
  if (!user) {
    return (
      <Screen header={header}>
        <StateView
          icon="account-outline"
          title={t('account.deletion.signInTitle')}
          actionLabel={t('account.signIn')}
          onAction={requireSignIn}
        />
      </Screen>
    );
  }
  return (
    <DeletionRequest header={header} user={user} onDeleted={finishDeletion} />
  );
};
