import blocks from '../../assets/images/categories/blocks.jpg';
import carvingsTemples from '../../assets/images/categories/carvings-temples.jpg';
import countertops from '../../assets/images/categories/countertops.jpg';
import granite from '../../assets/images/categories/granite.jpg';
import limestone from '../../assets/images/categories/limestone.jpg';
import marble from '../../assets/images/categories/marble.jpg';
import quartzite from '../../assets/images/categories/quartzite.jpg';
import sandstone from '../../assets/images/categories/sandstone.jpg';
import slate from '../../assets/images/categories/slate.jpg';
import tilesCladding from '../../assets/images/categories/tiles-cladding.jpg';

export const PRODUCT_CATEGORY_IMAGES = {
  marble,
  granite,
  sandstone,
  limestone,
  slate,
  quartzite,
  'tiles-cladding': tilesCladding,
  countertops,
  blocks,
  'carvings-temples': carvingsTemples,
};

export const SERVICE_CATEGORY_ICONS = {
  accountants: 'calculator-variant-outline',
  'labour-contractors': 'account-hard-hat-outline',
  transport: 'truck-outline',
  cranes: 'crane',
  'hand-cutters': 'hand-saw',
  'blade-cutting': 'saw-blade',
  'abrasives-tools': 'tools',
  'stone-processing': 'factory',
  'machinery-equipment': 'cog-outline',
  'other-services': 'dots-horizontal',
};
