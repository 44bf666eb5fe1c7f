import { useState } from 'react';
import DriverCodeField from '../../components/search/DriverCodeField.jsx';
import SearchResults from '../../components/search/SearchResults.jsx';
import DayStepper from '../../components/today/DayStepper.jsx';
import MessagePanel from '../../components/ui/MessagePanel.jsx';
import PageHeader from '../../components/ui/PageHeader.jsx';
import ScrollPage from '../../components/ui/ScrollPage.jsx';
import { STRINGS } from '../../constants/strings.js';
import { useRouteSearch } from '../../hooks/useRouteSearch.js';

export default function SearchRoute() {
  const [driverCode, setDriverCode] = useState(null);
  const { repeatSearch, ...results } = useRouteSearch(driverCode);

  function submitCode(code) {
    if (code && code === driverCode) repeatSearch();
    setDriverCode(code);
  }

  return (
    <ScrollPage isTab>
      <PageHeader overline={STRINGS.search.overline} title={STRINGS.tabs.search} />
      <DriverCodeField onSubmit={submitCode} />
      <DayStepper />
      {driverCode ? (
        <SearchResults {...results} />
      ) : (
        <MessagePanel icon="badge" {...STRINGS.search.prompt} />
      )}
    </ScrollPage>
  );
}
