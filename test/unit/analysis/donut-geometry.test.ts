import { findSliceAt, layOutDonut } from "@/components/charts/donut-geometry";

describe("donut geometry", () => {
  const arcs = layOutDonut([
    { key: "large", share: 0.6 },
    { key: "medium", share: 0.399 },
    { key: "tiny", share: 0.001 },
  ]);

  it("finds each slice at its own centre, even one under 1%", () => {
    const keys = arcs.map(({ center }) => findSliceAt(arcs, center.x, center.y)?.key);
    expect(keys).toEqual(["large", "medium", "tiny"]);
  });

  it("chooses the labelled slice for a touch in the middle", () => {
    expect(findSliceAt(arcs, 80, 92)?.key).toBe("large");
  });
});
