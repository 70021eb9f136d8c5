import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Header, ListGroup, ListRow, Screen } from '../../components/common';
import { ConfirmationDialog } from '../../components/modals';
import { signOut } from '../../features/auth/session';
import { useCurrentUser } from '../../features/auth/useCurrentUser';
import { useRequireSignIn } from '../../features/auth/useRequireSignIn';
import { ROUTES } from '../../navigation/routes';
import { ACCOUNT_LINKS } from './accountLinks';
import { LanguageRow } from './LanguageRow';
import { ProfileCard } from './ProfileCard';
import { SignInCard } from './SignInCard';

const LEGAL_DOCUMENTS = [
  { documentName: 'grievance', icon: 'lifebuoy' },
  { documentName: 'terms', icon: 'file-document-outline' },
  { documentName: 'privacy', icon: 'shield-lock-outline' },
];

const LinkGroup = ({ links, onOpen }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const visibleLinks = links.filter(link => link.isVisible?.(user) ?? true);

  return visibleLinks.length === 0 ? null : (
    <ListGroup>
      {visibleLinks.map(link => (
        <ListRow
          key={link.titleKey}
          title={t(link.titleKey)}
          icon={link.icon}
          onPress={() => onOpen(link)}
        />
      ))}
    </ListGroup>
  );
};

export const AccountScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const requireSignIn = useRequireSignIn();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  const openLink = ({ route, params, requiresSignIn }) => {
    const open = () => navigation.navigate(route, params);
    return requiresSignIn ? requireSignIn(open) : open();
  };

  const confirmSignOut = () => {
    setIsConfirmingSignOut(false);
    dispatch(signOut());
  };

  return (
    <Screen scrollable header={<Header title={t('account.title')} />}>
      {user ? (
        <ProfileCard user={user} />
      ) : (
        <SignInCard onSignIn={() => requireSignIn()} />
      )}
      {Object.entries(ACCOUNT_LINKS).map(([groupName, links]) => (
        <LinkGroup key={groupName} links={links} onOpen={openLink} />
      ))}
      <ListGroup>
        <LanguageRow />
        {LEGAL_DOCUMENTS.map(({ documentName, icon }) => (
          <ListRow
            key={documentName}
            title={t(`account.legal.${documentName}`)}
            icon={icon}
            onPress={() =>
              navigation.navigate(ROUTES.LegalDocument, { documentName })
            }
          />
        ))}
      </ListGroup>
      {user && (
        <ListGroup>
          <ListRow
            title={t('account.signOut')}
            icon="logout"
            showChevron={false}
            onPress={() => setIsConfirmingSignOut(true)}
          />
          <ListRow
            title={t('account.deletion.title')}
            icon="delete-outline"
            destructive
            onPress={() => navigation.navigate(ROUTES.DeleteAccount)}
          />
        </ListGroup>
      )}
      <ConfirmationDialog
        visible={isConfirmingSignOut}
        icon="logout"
        title={t('account.signOutTitle')}
        body={t('account.signOutBody')}
        confirmLabel={t('account.signOutConfirm')}
        onConfirm={confirmSignOut}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
};
