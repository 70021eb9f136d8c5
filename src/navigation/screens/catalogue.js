import { CatalogueScreen } from '../../screens/Catalogue/CatalogueScreen';
import { ListingEditorScreen } from '../../screens/ListingEditor/ListingEditorScreen';
import { ListingPreviewScreen } from '../../screens/ListingEditor/ListingPreviewScreen';
import { ROUTES } from '../routes';

export const catalogueScreens = [
  { name: ROUTES.Catalogue, component: CatalogueScreen },
  { name: ROUTES.ListingEditor, component: ListingEditorScreen },
  { name: ROUTES.ListingPreview, component: ListingPreviewScreen },
];
