// The largest strongly connected component of a directed graph.

export interface Arc {
  fromId: number;
  toId: number;
  isOneWay: boolean;
}

type Adjacency = Map<number, number[]>;

function buildAdjacency(arcs: Arc[]): Adjacency {
  const adjacency: Adjacency = new Map();
  const addNeighbour = (nodeId: number, neighbourId: number): void => {
    adjacency.set(nodeId, [...(adjacency.get(nodeId) ?? []), neighbourId]);
  };
  for (const { fromId, toId, isOneWay } of arcs) {
    addNeighbour(fromId, toId);
    if (!isOneWay) {
      addNeighbour(toId, fromId);
    }
  }
  return adjacency;
}

function findReachable(adjacency: Adjacency, startId: number): Set<number> {
  const reachedIds = new Set([startId]);
  // A Set's iterator also visits the members added during iteration.
  for (const nodeId of reachedIds) {
    adjacency.get(nodeId)?.forEach(neighbourId => reachedIds.add(neighbourId));
  }
  return reachedIds;
}

/** Returns the ids of the component's nodes. */
export function findMainComponent(arcs: Arc[]): Set<number> {
  const successors = buildAdjacency(arcs);
  const predecessors = buildAdjacency(
    arcs.map(arc => ({ ...arc, fromId: arc.toId, toId: arc.fromId }))
  );
  const unassignedIds = new Set(successors.keys());
  let largest = new Set<number>();
  for (const startId of unassignedIds) {
    if (largest.size >= unassignedIds.size) {
      break;
    }
    const ancestorIds = findReachable(predecessors, startId);
    const componentIds = [...findReachable(successors, startId)].filter(id =>
      ancestorIds.has(id)
    );
    componentIds.forEach(id => unassignedIds.delete(id));
    if (componentIds.length > largest.size) {
      largest = new Set(componentIds);
    }
  }
  return largest;
}
