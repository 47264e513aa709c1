import moment from 'moment';
import { useCallback } from 'react';

import type { NotificationRequest } from '../../../src/domain/notifications/notificationRequest';
import type { PreviewServices } from '../createPreviewServices';
import { usePolledValue } from './usePolledValue';

export function NotificationsSection({ services }: { services: PreviewServices }) {
  const { notifier, lifecycle } = services;
  const pending = usePolledValue(useCallback(() => notifier.pending(), [notifier])) ?? [];

  const renderRequest = (request: NotificationRequest) => (
    <li key={request.id}>
      {moment(request.fireAt).format('ddd D MMM HH:mm')} <b>{request.title}</b> {request.body}
      {request.isSilent && ' (silent)'} <button onClick={() => notifier.tap(request)}>Tap</button>
    </li>
  );

  return (
    <section>
      <h2>Pending notifications ({pending.length})</h2>
      <label>
        Deny exact alarms
        <input
          type="checkbox"
          onChange={event => {
            notifier.hasExactAlarmPermission = !event.target.checked;
            lifecycle.enterForeground();
          }}
        />
      </label>
      <ul>{pending.map(renderRequest)}</ul>
      {notifier.lastDelivered && (
        <>
          <h2>Last delivered notification</h2>
          <ul>{renderRequest(notifier.lastDelivered)}</ul>
        </>
      )}
    </section>
  );
}
