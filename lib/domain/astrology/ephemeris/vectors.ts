export interface Cartesian {
  x: number;
  y: number;
  z: number;
}

export function getVectorLength({ x, y, z }: Cartesian): number {
  return Math.sqrt(x * x + y * y + z * z);
}

/** `left` × `right`, multiplied by `scale`. */
export function computeCrossProduct(left: Cartesian, right: Cartesian, scale: number): Cartesian {
  return {
    x: (left.y * right.z - left.z * right.y) * scale,
    y: (left.z * right.x - left.x * right.z) * scale,
    z: (left.x * right.y - left.y * right.x) * scale,
  };
}

export function subtractVectors(left: Cartesian, right: Cartesian): Cartesian {
  return { x: left.x - right.x, y: left.y - right.y, z: left.z - right.z };
}
