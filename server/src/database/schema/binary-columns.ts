import { customType } from 'drizzle-orm/pg-core';

import type { PlanePoint } from '../../common/coordinates.js';

const FLOAT_BYTES = 8;
const POINT_BYTES = 2 * FLOAT_BYTES;

export const createBytesColumn = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** A polyline as pairs of float8: one parcel is matched against thousands, and JSON parses slowly. */
export const createLineColumn = customType<{ data: PlanePoint[]; driverData: Buffer }>({
  dataType: () => 'bytea',
  toDriver: (points) => {
    const buffer = Buffer.alloc(points.length * POINT_BYTES);
    points.forEach(({ xKm, yKm }, index) => {
      buffer.writeDoubleBE(xKm, index * POINT_BYTES);
      buffer.writeDoubleBE(yKm, index * POINT_BYTES + FLOAT_BYTES);
    });
    return buffer;
  },
  fromDriver: (buffer) => {
    const view = new DataView(buffer.buffer, buffer.byteOffset, buffer.length);
    const points: PlanePoint[] = [];
    for (let offset = 0; offset < buffer.length; offset += POINT_BYTES) {
      points.push({
        xKm: view.getFloat64(offset),
        yKm: view.getFloat64(offset + FLOAT_BYTES),
      });
    }
    return points;
  },
});
