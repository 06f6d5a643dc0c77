module.exports = {
    presets: ['babel-preset-expo'],
    env: {
        // Metro implements import() itself. Jest runs CommonJS, so it needs import() compiled to require().
        test: { plugins: ['@babel/plugin-transform-dynamic-import'] }
    }
};
