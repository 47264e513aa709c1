import { createStandardNotice, META_COPYRIGHT, type Notice } from './notice';

const AOSP = 'Copyright The Android Open Source Project';

const OPEN_SOURCE_LIBRARIES: [name: string, license: string, copyright: string][] = [
  ['AndroidX', 'Apache-2.0', AOSP],
  ['Boost', 'BSL-1.0', 'Copyright the Boost authors'],
  ['double-conversion', 'BSD-3-Clause', 'Copyright 2006-2011, the V8 project authors.'],
  ['EventBus', 'Apache-2.0', 'Copyright (C) Markus Junginger, greenrobot'],
  ['fast_float', 'MIT', 'Copyright (c) 2021 The fast_float authors'],
  ['fbjni', 'Apache-2.0', META_COPYRIGHT],
  ['fmt', 'MIT', 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors'],
  ['Folly', 'Apache-2.0', META_COPYRIGHT],
  ['Fresco', 'MIT', META_COPYRIGHT],
  ['glog', 'BSD-3-Clause', 'Copyright (c) Google Inc.'],
  ['Guava', 'Apache-2.0', 'Copyright The Guava Authors'],
  ['Hermes', 'MIT', META_COPYRIGHT],
  ['javax.inject', 'Apache-2.0', 'Copyright The JSR-330 Expert Group'],
  ['Kotlin', 'Apache-2.0', 'Copyright JetBrains s.r.o. and contributors'],
  ['Material Components', 'Apache-2.0', AOSP],
  ['OkHttp', 'Apache-2.0', 'Copyright Square, Inc.'],
  ['Okio', 'Apache-2.0', 'Copyright Square, Inc.'],
  ['SocketRocket', 'BSD-3-Clause', 'Copyright (c) 2016-present, Facebook, Inc.'],
  ['SoLoader', 'Apache-2.0', META_COPYRIGHT],
];

/** The libraries that the npm packages' podspecs and Gradle files add to the native builds. */
export const NATIVE_NOTICES: Notice[] = [
  ...OPEN_SOURCE_LIBRARIES.map(library => createStandardNotice(...library)),
  {
    name: 'Google ML Kit',
    license: 'ML Kit Terms of Service',
    text: 'Copyright Google LLC\n\nUsed on Android under https://developers.google.com/ml-kit/terms',
  },
  {
    name: 'Google Play services',
    license: 'Android SDK License',
    text: 'Copyright Google LLC\n\nUsed on Android under https://developer.android.com/studio/terms',
  },
];
