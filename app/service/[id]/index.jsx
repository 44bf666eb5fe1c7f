import { useLocalSearchParams } from 'expo-router';
import MissingServicePage from '../../../components/service/MissingServicePage.jsx';
import ServiceMainAction from '../../../components/service/ServiceMainAction.jsx';
import ServiceOverview from '../../../components/service/ServiceOverview.jsx';
import { useService } from '../../../hooks/useAccountState.js';

export default function ServiceDetailRoute() {
  const service = useService(useLocalSearchParams().id);
  if (!service) return <MissingServicePage />;
  return <ServiceOverview {...service} footer={<ServiceMainAction service={service} />} />;
}
