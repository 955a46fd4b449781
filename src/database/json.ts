/** The JSON text of a `Value`. The property exists only in the type. */
export type Json<Value> = string & {readonly parsedType: Value};

export function serializeJson<Value>(value: Value): Json<Value> {
  return JSON.stringify(value) as Json<Value>;
}

export function parseJson<Value>(json: Json<Value>): Value {
  return JSON.parse(json);
}

export function parseDataColumn<Value>(row: {data: Json<Value>}): Value {
  return parseJson(row.data);
}
