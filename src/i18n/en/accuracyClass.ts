export const accuracyClassTexts = {
  title: 'Accuracy class',
  name: { A: 'Class A', B: 'Class B', C: 'Class C', unclassified: 'Unclassified' },
  count: {
    A: '{{count, integer}} in A',
    B: '{{count, integer}} in B',
    C: '{{count, integer}} in C',
    unclassified_one: '{{count}} unclassified',
    unclassified_other: '{{count, integer}} unclassified',
  },
  vertexCounts: 'Indicative. Vertices: {{counts}}',
  uncertainty: 'Indicative. At 95\u00a0%: plan\u00a0±{{plan}}, height\u00a0±{{height}}',
  unclassifiedReason: 'A class needs plan and height accuracies reported by the receiver.',
  disclaimer:
    'The class is indicative. It comes from the accuracy that the receiver reports and from the detection uncertainty, and does not replace a control survey.',
  settings: {
    enable: 'Classify vertices',
    enableHint: 'Classes A, B and C of French buried networks',
    networkType: 'Network type',
    rigid: 'Rigid',
    flexible: 'Flexible',
    detectionUncertaintyM: {
      title: 'Detection uncertainty',
      message:
        'How far the network may lie from where you locate it, in plan and in depth. Enter 0 for an open trench.',
    },
    classALimitM: {
      title: 'Class A limit',
      message: 'Usually 0.40 m for a rigid network and 0.50 m for a flexible one.',
    },
    classBLimitM: { title: 'Class B limit', message: 'Usually 1.50 m. Beyond it, the class is C.' },
    valueLabel: 'Uncertainty at 95\u00a0%',
    negativeUncertainty: 'Enter 0 or more.',
    limitOrder: 'The class A limit must be above 0 and below the class B limit.',
    colorsLines: 'Colour lines by class',
  },
};
