const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const testFiles = ['**/__tests__/**', 'e2e/**'];

module.exports = defineConfig([
    globalIgnores(['android', 'ios', 'build', 'screenshots', 'server', '**/.expo', '**/*.gen.ts']),
    expoConfig,
    {
        files: ['**/*.{ts,tsx}'],
        extends: [typescriptEslint.configs.recommended],
        rules: {
            '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
            '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
            // Metro resolves an asset from a require() call.
            '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
            // These rules parse every imported package again to check what the TypeScript compiler already checks.
            'import/namespace': 'off',
            'import/default': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off'
        }
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: testFiles,
        languageOptions: { parserOptions: { project: './tsconfig.json' } },
        rules: {
            '@typescript-eslint/await-thenable': 'error',
            '@typescript-eslint/no-floating-promises': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error'
        }
    },
    {
        files: ['index.ts', 'src/**'],
        ignores: testFiles,
        rules: {
            'no-restricted-globals': ['error', { name: '__DEV__', message: 'Development behaviour belongs in dev/.' }],
            'no-restricted-imports': [
                'error',
                { patterns: [{ group: ['**/dev/**'], message: 'The release must build with dev/ deleted.' }] }
            ]
        }
    }
]);
