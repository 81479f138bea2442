import { formatSizes } from "@/catches/formatSize";

it.each([
  [{ lengthCm: 100, weightG: null }, [{ value: "100", unit: "cm" }]],
  [{ lengthCm: 42.5, weightG: null }, [{ value: "42,5", unit: "cm" }]],
  [{ lengthCm: null, weightG: 810 }, [{ value: "810", unit: "g" }]],
  [{ lengthCm: null, weightG: 2650 }, [{ value: "2,65", unit: "kg" }]],
  [{ lengthCm: null, weightG: 10_000 }, [{ value: "10", unit: "kg" }]],
  [{ lengthCm: null, weightG: null }, []],
])("formats %j", (record, expected) => {
  expect(formatSizes(record, "fr")).toEqual(expected);
});
