/** Follows references, nullable unions and arrays to the schema that holds a field's bounds. */
function resolveValueSchema(schema, schemas) {
  const innerSchema = schema.$ref
    ? schemas[schema.$ref.split('/').at(-1)]
    : (schema.anyOf?.find(option => option.type !== 'null') ?? schema.items);
  return innerSchema ? resolveValueSchema(innerSchema, schemas) : schema;
}

function getBounds(schema) {
  return {
    min: schema.minimum,
    max: schema.maximum,
    isInteger: schema.type === 'integer' || undefined,
    maxLength: schema.maxLength,
    values: schema.enum,
  };
}

/** Maps the values of `object`, and omits each result that has no defined property. */
function mapNonEmptyValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object)
      .map(([key, value]) => [key, mapValue(value)])
      .filter(([, result]) => Object.values(result).some(value => value !== undefined)),
  );
}

/** Returns `{SchemaName: {field: {min?, max?, isInteger?, maxLength?, values?, maxItems?}}}`. */
export function extractFieldBounds(openApiDocument) {
  const {schemas} = openApiDocument.components;
  return mapNonEmptyValues(schemas, ({properties = {}}) =>
    mapNonEmptyValues(properties, field => ({
      ...getBounds(resolveValueSchema(field, schemas)),
      maxItems: field.maxItems,
    })),
  );
}
