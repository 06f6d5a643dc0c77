import type { Path } from 'fontkit/core';

import { setDots, type Bitmap } from '../bitmap';

const SEGMENTS_PER_CURVE = 4;

interface Point {
    x: number;
    y: number;
}

interface Edge {
    start: Point;
    end: Point;
}

interface Crossing {
    x: number;
    direction: number;
}

function interpolatePoint(start: Point, end: Point, t: number): Point {
    return { x: start.x + (end.x - start.x) * t, y: start.y + (end.y - start.y) * t };
}

/** Approximates a TrueType outline, which has only lines and quadratic curves, with straight edges. */
function flattenOutline(outline: Path): Edge[] {
    const edges: Edge[] = [];
    let contourStart: Point = { x: 0, y: 0 };
    let current = contourStart;

    function addEdge(end: Point) {
        edges.push({ start: current, end });
        current = end;
    }

    function addCurve(start: Point, control: Point, end: Point) {
        for (let segment = 1; segment < SEGMENTS_PER_CURVE; segment++) {
            const t = segment / SEGMENTS_PER_CURVE;
            addEdge(interpolatePoint(interpolatePoint(start, control, t), interpolatePoint(control, end, t), t));
        }
        addEdge(end);
    }

    outline.toFunction()({
        moveTo(x, y) {
            contourStart = { x, y };
            current = contourStart;
        },
        lineTo: (x, y) => addEdge({ x, y }),
        quadraticCurveTo: (controlX, controlY, x, y) => addCurve(current, { x: controlX, y: controlY }, { x, y }),
        bezierCurveTo() {
            throw new Error('flatten outline: cubic curves are not supported; the font must have TrueType outlines');
        },
        closePath: () => addEdge(contourStart)
    });
    return edges;
}

/** Returns, by row index, the points at which `edges` cross the row's centre line. */
function findCrossings(edges: Edge[]): Map<number, Crossing[]> {
    const crossingsByRow = new Map<number, Crossing[]>();
    for (const { start, end } of edges) {
        const bottom = Math.round(Math.max(start.y, end.y));
        for (let y = Math.round(Math.min(start.y, end.y)); y < bottom; y++) {
            const { x } = interpolatePoint(start, end, (y + 0.5 - start.y) / (end.y - start.y));
            crossingsByRow.set(y, [...(crossingsByRow.get(y) ?? []), { x, direction: Math.sign(end.y - start.y) }]);
        }
    }
    return crossingsByRow;
}

/** Sets each dot whose centre lies inside `outline` by the non-zero winding rule. */
export function fillOutline(bitmap: Bitmap, outline: Path): void {
    for (const [rowIndex, crossings] of findCrossings(flattenOutline(outline))) {
        const row = bitmap.rows[rowIndex];
        let winding = 0;
        let left = 0;
        for (const { x, direction } of crossings.sort((first, second) => first.x - second.x)) {
            const right = Math.round(x);
            if (row && winding !== 0) {
                setDots(row, left, right - left);
            }
            winding += direction;
            left = right;
        }
    }
}
