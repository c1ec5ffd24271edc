import { metersAlong } from '@lab/core/rules/distance';
import FlatQueue from 'flatqueue';
import { reverseOf, type Tile } from '../tile';
import { leastMetersTo, straightMetersTo, type Goal } from './estimate';
import type { CutLeg } from './shapes';

// A state is one small integer: the number of its area, then its slot there.
const SLOT_BITS = 19;
const SLOT_MASK = (1 << SLOT_BITS) - 1;
export const MAX_AREAS = 1 << (31 - SLOT_BITS);
const NO_STATE = -1;

/** Each round trip of every other request may wait for a whole slice. */
const STEPS_PER_SLICE = 500;

/** Where a route may turn straight back along the road that it came by. */
export type UTurns = 'anywhere' | 'in dead ends';

/**
 * What the search knows of one tile. It has a slot for each vertex or, where U-turns are limited
 * and so the way that one came by matters, for each arc.
 */
interface Area {
  tile: Tile;
  firstState: number;
  meters: Float32Array;
  arc: Int32Array;
  previous: Int32Array;
  /** The legs through the goal that start in this tile. */
  arrivals: CutLeg[];
}

/** A* in slices. Between them its caller lets other work run, and brings the tiles that it asks for. */
export class AStar {
  private readonly areas: Area[] = [];
  private readonly areaByCell = new Map<number, Area>();
  private readonly queue = new FlatQueue<number>();
  private readonly slotPerArc: boolean;
  private readonly goal: Goal;
  private readonly arrivals: CutLeg[];
  private steps = 0;
  private best: { meters: number; state: number; arrival?: CutLeg };

  /** `arrivals` are the legs through `goal`. No route longer than `maxMeters` is looked for. */
  constructor(uTurns: UTurns, goal: Goal, arrivals: CutLeg[], maxMeters: number) {
    this.slotPerArc = uTurns === 'in dead ends';
    this.arrivals = arrivals;
    this.best = { meters: maxMeters, state: NO_STATE, arrival: undefined };
    this.goal = goal;
  }

  /** Gives the bytes that the search's notes on this tile take. */
  addTile(cell: number, tile: Tile): number {
    if (this.areaByCell.has(cell)) return 0;
    const slots = this.slotPerArc ? tile.arcLeg.length : tile.vertexLat.length;
    const notes = new ArrayBuffer(12 * slots);
    const area = {
      tile,
      firstState: this.areas.length << SLOT_BITS,
      meters: new Float32Array(notes, 0, slots).fill(Infinity),
      arc: new Int32Array(notes, 4 * slots, slots),
      previous: new Int32Array(notes, 8 * slots, slots),
      arrivals: this.arrivals.filter(({ tailCell }) => tailCell === cell),
    };
    this.areas.push(area);
    this.areaByCell.set(cell, area);
    return notes.byteLength;
  }

  setOff(cell: number, arc: number, metersToHead: number): void {
    this.reach(this.areaByCell.get(cell)!, arc, metersToHead, NO_STATE);
  }

  /** Runs to the end of a slice, or to a tile that it lacks. */
  advance(): 'finished' | 'paused' | { missingCell: number } {
    const { queue, areas } = this;
    while (++this.steps % STEPS_PER_SLICE > 0) {
      if (queue.length === 0 || queue.peekValue()! >= this.best.meters) return 'finished';
      const state = queue.peek()!;
      const slot = state & SLOT_MASK;
      const from = areas[state >> SLOT_BITS]!;
      const arc = from.arc[slot]!;
      let area: Area | undefined = from;
      let vertex = from.tile.arcHead[arc]!;
      const exit = vertex - (from.tile.firstArc.length - 1);
      if (exit >= 0) {
        const cell = from.tile.exitCell[exit]!;
        area = this.areaByCell.get(cell);
        if (!area) return { missingCell: cell };
        vertex = from.tile.exitVertex[exit]!;
      }
      queue.pop();
      this.leave(area, vertex, reverseOf(from.tile.arcLeg[arc]!), from.meters[slot]!, state);
    }
    return 'paused';
  }

  /** The legs of the shortest route, from the one that it sets off on, and then its arrival. */
  result(): { legs: { tile: Tile; leg: number }[]; arrival: CutLeg } | undefined {
    const legs = [];
    for (let { state } = this.best; state !== NO_STATE;) {
      const { tile, arc, previous } = this.areas[state >> SLOT_BITS]!;
      legs.push({ tile, leg: tile.arcLeg[arc[state & SLOT_MASK]!]! });
      state = previous[state & SLOT_MASK]!;
    }
    return this.best.arrival && { legs: legs.reverse(), arrival: this.best.arrival };
  }

  private leave(area: Area, vertex: number, legBack: number, meters: number, state: number): void {
    const { firstArc, arcLeg, arcMeters, arcDepth } = area.tile;
    const first = firstArc[vertex]!;
    const end = firstArc[vertex + 1]!;
    const mayTurnBack = !this.slotPerArc || end - first === 1;
    // A dead end that stops short of the goal is of use only for turning round.
    const leastDepth = this.slotPerArc ? 0 : straightMetersTo(this.goal, area.tile, vertex);
    for (let arc = first; arc < end; arc++) {
      const leg = arcLeg[arc]!;
      if (leg === legBack && !mayTurnBack) continue;
      if (area.arrivals.length > 0) this.tryArriving(area, leg, meters, state);
      if (arcDepth[arc]! < leastDepth) continue;
      this.reach(area, arc, Math.fround(meters + arcMeters[arc]!), state);
    }
  }

  private reach(area: Area, arc: number, meters: number, previous: number): void {
    const { tile } = area;
    const head = tile.arcHead[arc]!;
    const slot = this.slotPerArc ? arc : head;
    if (meters >= area.meters[slot]!) return;
    area.meters[slot] = meters;
    area.arc[slot] = arc;
    area.previous[slot] = previous;
    this.queue.push(area.firstState + slot, meters + leastMetersTo(this.goal, tile, head));
  }

  private tryArriving(area: Area, leg: number, metersToTail: number, state: number): void {
    for (const arrival of area.arrivals) {
      if (arrival.leg !== leg) continue;
      const meters = metersToTail + metersAlong(arrival.before);
      if (meters < this.best.meters) this.best = { meters, state, arrival };
    }
  }
}
