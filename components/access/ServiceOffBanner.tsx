import { useAccessRequest } from '../../hooks/useAccessRequest';
import { Banner } from '../ui';

/** A warning with the button that turns on the accessibility service. */
export function ServiceOffBanner({ title, message }: { title?: string; message?: string }) {
  const requestAccess = useAccessRequest();
  return (
    <Banner
      tone="warning"
      title={title}
      message={message}
      action={{ label: 'Turn on', onPress: () => requestAccess('ACCESSIBILITY') }}
    />
  );
}
