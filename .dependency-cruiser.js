const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from },
  to: typeof to === 'string' ? { path: to } : to,
});

export default {
  forbidden: [
    forbid('core-stands-alone', '^core/', '^(server|app|dev|bench|test)/'),
    forbid('core-does-no-io', '^core/', { dependencyTypes: ['core'] }),
    forbid('server-needs-only-core', '^server/', '^(app|dev|bench|test)/'),
    forbid('app-needs-only-core', '^app/', '^(server|dev|bench|test)/'),
    forbid('shared-ui-knows-no-feature', '^app/src/ui/', '^app/src/features/'),
    forbid('no-cycles', '^(core|server|app|dev)/', { circular: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['\\.test\\.tsx?$', '^(server|app)/dist/'] },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
