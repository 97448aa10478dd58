import type { ErrorEvent, Exception, StackFrame } from '@sentry/browser';

/** The app's own code. Any other address may be a page's, with a search or a reset token in it. */
const BUNDLE = /^app:\/\/\/[\w.]+bundle$|\/_expo\/static\/js\/[\w/.-]+\.js$/;

/** A line of a message can look like a frame, so a name that the message holds is left out. */
function frameOf({ filename = '', function: name, lineno, colno, in_app }: StackFrame, message: string) {
  if (!BUNDLE.test(filename)) return [];
  return { filename, lineno, colno, in_app, function: name && !message.includes(name) ? name : '?' };
}

/** The message stays behind, since parsers, validators and SQLite all quote their input there. */
function exceptionOf({ type = '', value = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: /^\w*Error$/.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.flatMap((frame) => frameOf(frame, value)) ?? [] },
  };
}

/** Builds the event anew from the fields that cannot hold anything the user typed. */
function withoutContent(event: ErrorEvent): ErrorEvent | null {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, contexts } = event;
  if (!event.exception?.values) return null;
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk },
    exception: { values: event.exception.values.map(exceptionOf) },
    contexts: {
      os: { name: contexts?.os?.name, version: contexts?.os?.version },
      device: { model: contexts?.device?.model },
    },
  };
}

/** What Sentry is told on every platform. */
export const crashOptions = {
  beforeSend: withoutContent,
  maxBreadcrumbs: 0,
  sendDefaultPii: false,
  sendClientReports: false,
};
