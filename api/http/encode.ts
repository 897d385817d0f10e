import * as z from 'zod';

type Encode = (value: unknown) => unknown;
type Schema = z.core.$ZodType;

/** Thrown as it is, a schema's error would be taken for the caller's mistake. */
function byZod(schema: Schema): Encode {
  return (value) => {
    const result = z.safeEncode(schema, value);
    if (!result.success) throw new Error(`The reply does not fit its schema: ${result.error.message}`);
    return result.data;
  };
}

function objectEncoder(schema: z.ZodObject, otherwise: Encode): Encode {
  const fields = Object.entries(schema.shape).map(([key, field]) => ({ key, encode: encoderOf(field) }));
  return (value) => {
    if (typeof value !== 'object' || value === null) return otherwise(value);
    const encoded: Record<string, unknown> = {};
    for (const { key, encode } of fields) encoded[key] = encode((value as Record<string, unknown>)[key]);
    return encoded;
  };
}

const isPlain = ({ _zod: { def } }: Schema): boolean => !def.checks?.length && !('format' in def);

/**
 * Gives the same JSON as `schema.encode`, and so drops every field that the schema does not name, in a fraction
 * of the time. It takes only the plain cases itself. Any other schema, and any misfit, is left to Zod.
 */
export function encoderOf(schema: Schema): Encode {
  const otherwise = byZod(schema);
  if (!isPlain(schema)) return otherwise;
  if (schema instanceof z.ZodObject && !schema.def.catchall) return objectEncoder(schema, otherwise);
  if (schema instanceof z.ZodUnknown) return (value) => value;
  if (schema instanceof z.ZodString || schema instanceof z.ZodBoolean)
    return (value) => (typeof value === schema.def.type ? value : otherwise(value));
  if (schema instanceof z.ZodNumber) return (value) => (Number.isFinite(value) ? value : otherwise(value));
  if (schema instanceof z.ZodEnum) {
    const options = new Set<unknown>(schema.options);
    return (value) => (options.has(value) ? value : otherwise(value));
  }
  if (schema instanceof z.ZodArray) {
    const encode = encoderOf(schema.element);
    return (value) => (Array.isArray(value) ? value.map((item) => encode(item)) : otherwise(value));
  }
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional) {
    const [absent, encode] = [schema instanceof z.ZodNullable ? null : undefined, encoderOf(schema.unwrap())];
    return (value) => (value === absent ? value : encode(value));
  }
  if (schema instanceof z.ZodCodec) {
    // The text that a codec writes is not checked again.
    const encode = encoderOf(schema.out);
    return (value) => schema.def.reverseTransform(encode(value), { value, issues: [] });
  }
  return otherwise;
}
