name: CI

on:
    push:
        branches: [main]
    pull_request:

permissions:
    contents: read

concurrency:
    group: ${{ github.workflow }}-${{ github.ref }}
    cancel-in-progress: true

env:
    BUILD_NUMBER: ${{ github.run_number }}
    MAPBOX_TOKEN: ${{ vars.MAPBOX_TOKEN }}

jobs:
    test:
        runs-on: ubuntu-latest
        container: node:20-bookworm
        timeout-minutes: 60
        steps:
            - uses: actions/checkout@v4
            - uses: mamba-org/setup-micromamba@v2
            - run: .ci/run

    android:
        runs-on: ubuntu-latest
        timeout-minutes: 90
        steps:
            - uses: actions/checkout@v4
            - uses: actions/setup-node@v4
              with: {node-version: 20, cache: npm}
            - uses: actions/setup-java@v4
              with: {distribution: temurin, java-version: 17, cache: gradle}
            - run: npm ci
            - run: echo "MAPBOX_TOKEN=$MAPBOX_TOKEN" > .env
            - name: Build, and sign when the repository has a keystore
              working-directory: android
              env:
                  KEYSTORE_BASE64: ${{ secrets.ANDROID_KEYSTORE_BASE64 }}
                  ANDROID_KEYSTORE_PASSWORD: ${{ secrets.ANDROID_KEYSTORE_PASSWORD }}
                  ANDROID_KEY_ALIAS: ${{ secrets.ANDROID_KEY_ALIAS }}
                  ANDROID_KEY_PASSWORD: ${{ secrets.ANDROID_KEY_PASSWORD }}
              run: |
                  if [ -n "$KEYSTORE_BASE64" ]; then
                      export ANDROID_KEYSTORE_FILE="$RUNNER_TEMP/release.keystore"
                      echo "$KEYSTORE_BASE64" | base64 --decode > "$ANDROID_KEYSTORE_FILE"
                  fi
                  ./gradlew assembleRelease -PreactNativeArchitectures=armeabi-v7a,arm64-v8a
            - uses: actions/upload-artifact@v4
              with: {name: android, path: android/app/build/outputs/apk/release/*.apk}

    ios:
        runs-on: macos-latest
        timeout-minutes: 90
        steps:
            - uses: actions/checkout@v4
            - uses: actions/setup-node@v4
              with: {node-version: 20, cache: npm}
            - uses: ruby/setup-ruby@v1
              with: {ruby-version: '3.3', bundler-cache: true}
            - run: npm ci
            - run: echo "MAPBOX_TOKEN=$MAPBOX_TOKEN" > .env
            - run: bundle exec pod install
              working-directory: ios
            - name: Build without signing
              working-directory: ios
              run: >-
                  xcodebuild -quiet -workspace FieldCRM.xcworkspace -scheme FieldCRM -configuration Release
                  -destination generic/platform=iOS CODE_SIGNING_ALLOWED=NO CURRENT_PROJECT_VERSION=$BUILD_NUMBER
