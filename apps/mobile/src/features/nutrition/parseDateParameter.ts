import { z } from 'zod';
import type { CalendarDate } from '@/domain/calendar';

/** Returns a route parameter as a date, or undefined if a link left it out or malformed it. */
export function parseDateParameter(value: string | undefined): CalendarDate | undefined {
  return z.iso.date().safeParse(value).data;
}
