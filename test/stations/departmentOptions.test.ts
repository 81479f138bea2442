import { listDepartmentOptions } from "@/stations/departmentOptions";

const STATIONS = ["21", "01", "2B", "974", "19", "01", null].map((departmentCode) => ({
  departmentCode,
}));

it("lists the departments in the official order", () => {
  expect(listDepartmentOptions(STATIONS, "").map(({ code }) => code)).toEqual([
    "01",
    "19",
    "2B",
    "21",
    "974",
  ]);
});

it("counts the stations of a department", () => {
  expect(listDepartmentOptions(STATIONS, "01")).toEqual([
    { code: "01", name: "Ain", stationCount: 2 },
  ]);
});

it.each(["cote d or", "cote dor"])("matches Côte-d'Or with %s", (query) => {
  expect(listDepartmentOptions(STATIONS, query)).toMatchObject([{ code: "21" }]);
});
