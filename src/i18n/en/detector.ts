export const detectorTexts = {
  depthValue: 'Depth {{depth}}',
  noDepth: 'Depth not measured',
  signal: 'Signal',
  enterDepth: 'Enter a depth',
  clearDepthHint: 'Enter 0 to mark it as not measured.',
  lastVertexDepth: 'Depth at the last vertex',
  vertex: 'Vertex {{number}}',
  usage:
    'While a map is open, each reading records a point at your position, or adds a vertex to the line in progress.',
  profile: {
    title: 'Depth profile',
    chart: 'Chart of the ground and of the network beneath it',
    caption_one: 'Network under the ground: {{count}} depth over {{length}}',
    caption_other: 'Network under the ground: {{count, integer}} depths over {{length}}',
    minimum: 'Shallowest',
    mean: 'Mean',
    maximum: 'Deepest',
  },
  kept: {
    title_one: '{{count}} reading to place',
    title_other: '{{count, integer}} readings to place',
    hint_one: 'Stand where you took it',
    hint_other: 'Stand where you took the oldest',
    place: 'Place here',
    attach: 'Attach to the last vertex',
    discardTitle: 'Discard this reading?',
    discardMessage: 'It cannot be recovered.',
  },
  errors: {
    editPending: 'This feature has an unfinished edit. Resume or discard it on the map first.',
    noVertex: 'Add a vertex first.',
  },
};
