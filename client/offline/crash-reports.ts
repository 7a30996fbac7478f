import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { CrashReportSchema } from '@api/schemas.gen';
import { reportCrash } from '@api/sdk.gen';
import type { CrashReport } from '@api/types.gen';

const STORAGE_KEY = 'crash-report';
const LIMITS = CrashReportSchema.properties;
/** `at name (address at /path/index.bundle:1:2345)`, without its path. Hermes puts `?` before an async function's name. */
const STACK_FRAME = /^\s+at \??([\w$.<>]{1,100}) \(.*:(\d+):(\d+)\)$/gm;

/**
 * Resolves once the report is stored, so that it survives a fatal error. It leaves out the error's
 * message, which can quote a user's data.
 */
export async function recordCrash(
  error: unknown,
  details: Pick<CrashReport, 'appVersion' | 'isFatal'>,
): Promise<void> {
  const { name, stack = '' } = error instanceof Error ? error : { name: 'NonError' };
  const frames = [...stack.matchAll(STACK_FRAME)].map(
    ([, functionName, line, column]) => `${functionName}:${line}:${column}`,
  );
  const report: CrashReport = {
    errorName: name.replace(/[^\w ]/g, '').slice(0, LIMITS.errorName.maxLength) || 'Error',
    frames: frames.slice(0, LIMITS.frames.maxItems),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    ...details,
  };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(report));
  void sendStoredCrashReport();
}

/** A report that cannot be sent stays for the next launch. */
export async function sendStoredCrashReport(): Promise<void> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (json) {
    await reportCrash({ body: JSON.parse(json) }).then(
      () => AsyncStorage.removeItem(STORAGE_KEY),
      () => undefined,
    );
  }
}
