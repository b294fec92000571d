module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['./babel/inline-mdi-icons.js'],
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
