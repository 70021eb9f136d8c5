import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  Icon,
  Notice,
  OfflineHint,
  Text,
  Touchable,
} from '../../components/common';
import {
  ConfirmationDialog,
  showErrorToast,
  showToast,
} from '../../components/modals';
import { colors, spacing } from '../../constants';
import { useIsOnline } from '../../features/connectivity/useIsOnline';
import { getFieldErrorMessage } from '../../utils';
import { PriceChangeSheet } from './PriceChangeSheet';

const ActionButton = ({
  icon,
  label,
  color = colors.primary,
  loading,
  disabled,
  onPress,
}) => {
  const contentColor = disabled ? colors.textSecondary : color;

  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.action}
    >
      {loading ? (
        <ActivityIndicator color={color} />
      ) : (
        <Icon name={icon} color={disabled ? colors.inputBorder : color} />
      )}
      <Text
        variant="caption"
        weight="semibold"
        align="center"
        color={contentColor}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const RefusalNotice = ({ selection }) => {
  const { t } = useTranslation();
  const { selectedIds, refusedIds, refusalCodesById } = selection;
  const count = refusedIds.length;

  return (
    <Notice
      tone="red"
      title={t('catalogue.refused', { count })}
      message={getFieldErrorMessage(refusalCodesById[refusedIds[0]])}
      actionLabel={t('catalogue.deselectRefused', { count })}
      onAction={() =>
        selection.selectIds(selectedIds.filter(id => !refusalCodesById[id]))
      }
    />
  );
};

/** The actions on a `useCatalogueSelection` result. */
export const BulkActions = ({ selection, loadedListings, canPublish }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [openModal, setOpenModal] = useState(null);
  const { selectedIds, pendingAction } = selection;
  const count = selectedIds.length;
  const isDisabled = !isOnline || count === 0 || pendingAction !== null;

  const applyAction = async request => {
    const result = await selection.applyAction(request);
    setOpenModal(null);
    if (result) {
      showToast(
        t(`catalogue.done.${request.action}`, { count: result.changedCount }),
      );
    }
  };

  const runAction = action => {
    setOpenModal(null);
    return applyAction({ action }).catch(showErrorToast);
  };

  return (
    <>
      {selection.refusedIds.length > 0 && (
        <RefusalNotice selection={selection} />
      )}
      <OfflineHint />
      <View style={styles.actions}>
        <ActionButton
          icon="eye-outline"
          label={t('catalogue.publish')}
          loading={pendingAction === 'publish'}
          disabled={isDisabled || !canPublish}
          onPress={() => runAction('publish')}
        />
        <ActionButton
          icon="eye-off-outline"
          label={t('catalogue.unpublish')}
          loading={pendingAction === 'unpublish'}
          disabled={isDisabled}
          onPress={() => runAction('unpublish')}
        />
        <ActionButton
          icon="currency-inr"
          label={t('catalogue.prices')}
          disabled={isDisabled}
          onPress={() => setOpenModal('price')}
        />
        <ActionButton
          icon="trash-can-outline"
          label={t('common.delete')}
          color={colors.error}
          loading={pendingAction === 'delete'}
          disabled={isDisabled}
          onPress={() => setOpenModal('delete')}
        />
      </View>
      {openModal === 'price' && (
        <PriceChangeSheet
          count={count}
          exampleListing={loadedListings.find(
            listing => listing.priceMin && selectedIds.includes(listing.id),
          )}
          onSubmit={applyAction}
          onClose={() => setOpenModal(null)}
        />
      )}
      <ConfirmationDialog
        visible={openModal === 'delete'}
        destructive
        requiresNetwork
        icon="trash-can-outline"
        title={t('catalogue.deleteTitle', { count })}
        body={t('catalogue.deleteBody')}
        confirmLabel={t('catalogue.deleteConfirm', { count })}
        onConfirm={() => runAction('delete')}
        onCancel={() => setOpenModal(null)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.xs },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xxs,
  },
});
