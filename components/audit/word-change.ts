import type { AuditChange } from '@/domain/contract/audit';
import type { Format } from '@/domain/format';
import { auditFieldStrings, auditStrings } from '@/locales/audit';
import { commonStrings } from '@/locales/common';
import type { Strings } from '@/locales/strings';

export interface WordedChange {
  field: string;
  /** Undefined where the field was empty. */
  from: string | undefined;
  to: string | undefined;
}

export function wordChange(change: AuditChange, format: Format): WordedChange {
  const lookUp = (text: Strings, key: string): string | undefined => text[format.language][key];

  function word(value: AuditChange['to']): string | undefined {
    if (value === null) return undefined;
    if (Array.isArray(value)) return value.join(', ') || undefined;
    if (typeof value === 'boolean') return lookUp(auditStrings, value ? 'yes' : 'no');
    if (change.field === 'vatRate') return format.percent(Number(value));
    if (change.kind !== 'plain') return format[change.kind](Number(value));
    // Roles and units are the common strings `role.<value>` and `unit.<value>`.
    return lookUp(commonStrings, `${change.field}.${value}`) ?? (String(value) || undefined);
  }

  return {
    field: lookUp(auditFieldStrings, change.field) ?? change.field,
    from: word(change.from),
    to: word(change.to),
  };
}
