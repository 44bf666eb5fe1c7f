import { Redirect, useLocalSearchParams } from 'expo-router';
import EndedServicePage from '../../../components/run/EndedServicePage.jsx';
import ServiceRunPage from '../../../components/run/ServiceRunPage.jsx';
import MissingServicePage from '../../../components/service/MissingServicePage.jsx';
import { PATHS } from '../../../constants/paths.js';
import { useService } from '../../../hooks/useAccountState.js';

export default function ActiveServiceRoute() {
  const service = useService(useLocalSearchParams().id);
  if (!service) return <MissingServicePage />;
  if (service.status === 'scheduled') return <Redirect href={PATHS.serviceDetail(service.id)} />;
  if (service.status === 'in_progress') return <ServiceRunPage service={service} />;
  return <EndedServicePage service={service} />;
}
