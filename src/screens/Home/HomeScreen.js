import { Screen } from '../../components/common';
import { useCityDetection } from '../../features/city/useCityDetection';
import { HomeHeader } from './HomeHeader';

export const HomeScreen = () => {
  useCityDetection();

  return <Screen header={<HomeHeader />} scrollable />;
};
