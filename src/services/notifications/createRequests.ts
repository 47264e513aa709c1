import type { Instant } from '../../domain/calendar/instant';
import type { NotificationRequest } from '../../domain/notifications/notificationRequest';
import type { PlannedNotification } from '../../domain/notifications/planNotifications';
import { getI18n } from '../../i18n/i18n';
import {
  formatObservanceName,
  joinPhrases,
  listLightingPreparations,
  listObservanceCautions,
} from '../../i18n/observanceText';
import { capitalizeFirstLetter, type TimeFormatter } from '../../i18n/timeFormatter';

export interface RequestContext {
  placeName: string;
  formatter: TimeFormatter;
  isExact: boolean;
  deviceTimezone: string;
}

type RequestText = Pick<NotificationRequest, 'title' | 'body'>;

const CHANNEL_ID_BY_KIND = {
  shacharit: 'prayers',
  mincha: 'prayers',
  maariv: 'prayers',
  candles: 'shabbat',
  havdalah: 'shabbat',
  renewal: 'general',
  test: 'general',
} as const;

/** The text gives the event's clock time, date and place, so a late delivery cannot mislead. */
function describeNotification(
  { kind, day, eventAt }: PlannedNotification,
  { placeName, formatter }: RequestContext,
): RequestText {
  const { language, formatTime, formatDate, getDate } = formatter;
  const t = getI18n(language).getFixedT(null, 'reminders');
  if (kind === 'renewal') {
    return { title: t('notification.renewalTitle'), body: t('notification.renewalBody') };
  }
  const time = formatTime(eventAt);
  const createBody = (...details: (string | false)[]): string =>
    joinPhrases([
      capitalizeFirstLetter(formatDate(getDate(eventAt), 'long')),
      placeName,
      ...details,
    ]);

  if (kind === 'candles' || kind === 'havdalah') {
    const isAfterNightfall = day.candleLighting?.rule === 'afterNightfall';
    const name = formatObservanceName(day, language);
    return {
      title: t(isAfterNightfall ? 'notification.after' : 'notification.at', { name, time }),
      body: createBody(
        kind === 'candles' &&
          !isAfterNightfall &&
          t('notification.sunset', { time: formatTime(day.times.sunset) }),
        ...listObservanceCautions(day, language),
        ...listLightingPreparations(day, language),
      ),
    };
  }

  const name = t(`kinds.${kind}`);
  const end = day.prayers.find(prayer => prayer.name === kind)?.end ?? null;
  if (eventAt === end) {
    return { title: t('notification.until', { name, time }), body: createBody() };
  }
  return {
    title: t('notification.from', { name, time }),
    body: createBody(end !== null && t('notification.windowEnd', { time: formatTime(end) })),
  };
}

function addDeliveryOptions(
  fields: RequestText &
    Pick<NotificationRequest, 'id' | 'kind' | 'fireAt' | 'targetDate' | 'isSilent'>,
  { formatter, isExact, deviceTimezone }: RequestContext,
): NotificationRequest {
  const channelId = fields.isSilent ? 'silent' : CHANNEL_ID_BY_KIND[fields.kind];
  return {
    ...fields,
    isTimeSensitive: fields.kind === 'candles',
    channelId,
    channelName: getI18n(formatter.language).t(`reminders:channels.${channelId}`),
    isExact,
    deviceTimezone,
  };
}

export function createPlannedRequest(
  planned: PlannedNotification,
  context: RequestContext,
): NotificationRequest {
  const { id, kind, day, fireAt, isSilent } = planned;
  const targetDate = kind === 'renewal' ? null : day.date;
  const text = describeNotification(planned, context);
  return addDeliveryOptions({ id, kind, fireAt, targetDate, isSilent, ...text }, context);
}

export function createTestRequest(fireAt: Instant, context: RequestContext): NotificationRequest {
  const t = getI18n(context.formatter.language).getFixedT(null, 'reminders');
  const text = { title: t('notification.testTitle'), body: t('notification.testBody') };
  return addDeliveryOptions(
    { id: 'test', kind: 'test', fireAt, targetDate: null, isSilent: false, ...text },
    context,
  );
}
