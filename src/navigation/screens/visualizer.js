import { AdjustFloorScreen } from '../../screens/Visualizer/AdjustFloorScreen';
import { ComparePreviewsScreen } from '../../screens/Visualizer/ComparePreviewsScreen';
import { MyPreviewsScreen } from '../../screens/Visualizer/MyPreviewsScreen';
import { NewPreviewScreen } from '../../screens/Visualizer/NewPreviewScreen';
import { PreviewScreen } from '../../screens/Visualizer/PreviewScreen';
import { ROUTES } from '../routes';

// The swipe to go back would take drags that start near the left edge.
const NO_BACK_SWIPE = { gestureEnabled: false };

export const visualizerScreens = [
  { name: ROUTES.Visualize, component: NewPreviewScreen },
  { name: ROUTES.NewPreview, component: NewPreviewScreen },
  { name: ROUTES.Preview, component: PreviewScreen, options: NO_BACK_SWIPE },
  {
    name: ROUTES.AdjustFloor,
    component: AdjustFloorScreen,
    options: NO_BACK_SWIPE,
  },
  { name: ROUTES.MyPreviews, component: MyPreviewsScreen },
  {
    name: ROUTES.ComparePreviews,
    component: ComparePreviewsScreen,
    hasTabBar: true,
  },
];
