import type { PreviewServices } from '../createPreviewServices';
import { DeviceSection } from './DeviceSection';
import { MailSection } from './MailSection';
import { NotificationsSection } from './NotificationsSection';
import { PermissionsSection } from './PermissionsSection';
import { PositionSection } from './PositionSection';
import { ScanSection } from './ScanSection';
import { RecorderSection } from './RecorderSection';
import { SharedTextSection } from './SharedTextSection';

declare const USES_FAKE_MODEL: boolean;

export function Panel({ services }: { services: PreviewServices }) {
  return (
    <>
      <h1>Shamash preview</h1>
      {USES_FAKE_MODEL && (
        <p>A fake model is answering. Set MODEL_BASE_URL and MODEL_NAME to use a real one.</p>
      )}
      <DeviceSection />
      <PositionSection />
      <PermissionsSection />
      <ScanSection services={services} />
      <NotificationsSection services={services} />
      <RecorderSection services={services} />
      <MailSection />
      <SharedTextSection services={services} />
    </>
  );
}
