import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Notice } from '../../components/common';
import {
  ChipField,
  createNumberRules,
  createSubmitHandler,
  FormSheet,
  NumberField,
} from '../../components/forms';
import { limits } from '../../constants';
import {
  applyPriceChange,
  parsePriceChange,
} from '../../features/catalogue/priceChange';
import { formatRupees } from '../../utils';

const SIZE_RULES = createNumberRules({
  required: true,
  ...limits.listingPrice,
});

const PriceExample = ({ listing }) => {
  const { t } = useTranslation();
  const newPrice = applyPriceChange(
    listing.priceMin,
    parsePriceChange(useWatch()),
  );

  return newPrice > 0 && newPrice !== listing.priceMin ? (
    <Notice
      icon="tag-outline"
      title={t('catalogue.price.example', {
        oldPrice: formatRupees(listing.priceMin),
        newPrice: formatRupees(newPrice),
      })}
      message={listing.title}
    />
  ) : null;
};

/** Collects a change for `count` listings, and calls `onSubmit` with the bulk request. */
export const PriceChangeSheet = ({
  count,
  exampleListing,
  onSubmit,
  onClose,
}) => {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { direction: 'increase', basis: 'percent', size: '' },
  });
  const basis = useWatch({ control: form.control, name: 'basis' });
  // One id while the sheet is open, so that a retry after a lost response changes nothing twice.
  const [requestId] = useState(() => createUuid());
  const getOptions = values =>
    values.map(value => ({ value, label: t(`catalogue.price.${value}`) }));

  const handleSubmit = createSubmitHandler(form, values =>
    onSubmit({
      action: 'change_price',
      requestId,
      ...parsePriceChange(values),
    }),
  );

  return (
    <FormSheet
      form={form}
      visible
      title={t('catalogue.price.title')}
      onClose={onClose}
      submitLabel={t('catalogue.price.submit', { count })}
      onSubmitPress={handleSubmit}
    >
      <ChipField
        name="direction"
        label={t('catalogue.price.direction')}
        options={getOptions(['increase', 'decrease'])}
      />
      <ChipField
        name="basis"
        label={t('catalogue.price.basis')}
        options={getOptions(['percent', 'amount'])}
      />
      <NumberField
        name="size"
        label={t('catalogue.price.size')}
        hint={t('catalogue.price.hint')}
        prefix={basis === 'amount' && '₹'}
        suffix={basis === 'percent' && '%'}
        rules={SIZE_RULES}
      />
      {exampleListing && <PriceExample listing={exampleListing} />}
    </FormSheet>
  );
};
