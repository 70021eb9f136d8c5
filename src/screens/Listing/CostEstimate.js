import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ListGroup,
  ListRow,
  Notice,
  OfflineHint,
} from '../../components/common';
import { createNumberRules, NumberField } from '../../components/forms';
import { BottomSheet } from '../../components/modals';
import { spacing } from '../../constants';
import { useCurrentUser } from '../../features/auth/useCurrentUser';
import { useRequireSignIn } from '../../features/auth/useRequireSignIn';
import {
  DEFAULT_WASTAGE_PERCENT,
  estimateCost,
} from '../../features/browse/costEstimate';
import { ROUTES } from '../../navigation/routes';
import { formatQuantity, parseNumber } from '../../utils';
import { CostBreakdown } from './CostBreakdown';

const AREA_RULES = createNumberRules({ required: true, min: 1, max: 500000 });
const WASTAGE_RULES = createNumberRules({ max: 50 });

/** Returns the parsed form values, or null while either is invalid. */
const parseInput = ({ area, wastage }) =>
  AREA_RULES.validate(area) === true && WASTAGE_RULES.validate(wastage) === true
    ? { areaSqft: parseNumber(area), wastagePercent: parseNumber(wastage) ?? 0 }
    : null;

/** A row that opens the cost calculator, whose result fills in an enquiry. */
export const CostEstimate = ({ listing }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isOwnListing = useCurrentUser()?.firmId === listing.firm.id;
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({
    mode: 'onChange',
    defaultValues: { area: '', wastage: String(DEFAULT_WASTAGE_PERCENT) },
  });
  const input = parseInput(useWatch({ control: form.control }));
  const estimate = input && estimateCost(listing, input);

  const handleEnquire = () => {
    const quantity = estimate.quantitySqft;
    const message = t('listing.estimate.message', {
      title: listing.title,
      quantity: formatQuantity(quantity, 'sqft'),
      wastagePercent: input.wastagePercent,
    });
    setIsOpen(false);
    requireSignIn(() =>
      navigation.navigate(ROUTES.EnquiryForm, {
        listingId: listing.id,
        firmId: listing.firm.id,
        quantity,
        quantityUnit: 'sqft',
        message,
      }),
    );
  };

  const footer = !isOwnListing && (
    <>
      <OfflineHint />
      <Button
        label={t('listing.estimate.enquire')}
        requiresNetwork
        onPress={form.handleSubmit(handleEnquire)}
      />
    </>
  );

  return (
    <>
      <ListGroup>
        <ListRow
          icon="calculator-variant-outline"
          title={t('listing.estimate.title')}
          subtitle={t('listing.estimate.subtitle')}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <BottomSheet
        visible={isOpen}
        title={t('listing.estimate.title')}
        footer={footer}
        onClose={() => setIsOpen(false)}
      >
        <FormProvider {...form}>
          <View style={styles.fields}>
            <NumberField
              name="area"
              rules={AREA_RULES}
              label={t('listing.estimate.area')}
              suffix={t('enums.unit.sqft')}
              style={styles.area}
            />
            <NumberField
              name="wastage"
              rules={WASTAGE_RULES}
              label={t('listing.estimate.wastage')}
              suffix="%"
              style={styles.wastage}
            />
          </View>
        </FormProvider>
        {estimate ? (
          <CostBreakdown listing={listing} estimate={estimate} />
        ) : (
          <Notice message={t('listing.estimate.prompt')} />
        )}
      </BottomSheet>
    </>
  );
};

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
  area: { flex: 2 },
  wastage: { flex: 1 },
});
