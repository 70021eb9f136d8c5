import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../components/common';
import { showErrorToast, showToast } from '../../components/modals';
import { useDevice } from '../../components/providers/DeviceContext';
import { colors, radii, spacing } from '../../constants';

const GST_PORTAL_URL = 'https://services.gst.gov.in/services/searchtp';

/** The GSTIN, ready to paste into the GST portal's taxpayer search. */
export const GstinBox = ({ gstin }) => {
  const { t } = useTranslation();
  const { clipboard } = useDevice();

  const copyGstin = async () => {
    await clipboard.copyText(gstin);
    showToast(t('admin.verifications.copied'));
  };

  const openPortal = async () => {
    await copyGstin();
    await Linking.openURL(GST_PORTAL_URL).catch(showErrorToast);
  };

  return (
    <View style={styles.box}>
      <View style={styles.text}>
        <Text variant="caption" color={colors.textSecondary}>
          {t('profile.gstin')}
        </Text>
        <Text variant="label" weight="bold" color={colors.primary} selectable>
          {gstin}
        </Text>
      </View>
      <IconButton
        icon="content-copy"
        label={t('admin.verifications.copy')}
        onPress={copyGstin}
      />
      <IconButton
        icon="open-in-new"
        label={t('admin.verifications.openPortal')}
        onPress={openPortal}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.primaryTint,
  },
  text: { flex: 1 },
});
