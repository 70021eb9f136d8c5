module.exports = {
  presets: ['module:@react-native/babel-preset'],
  overrides: [
    {
      test: './index.js',
      plugins: [
        [
          'transform-inline-environment-variables',
          { include: ['SHILA_API_URL'] },
        ],
      ],
    },
  ],
};
