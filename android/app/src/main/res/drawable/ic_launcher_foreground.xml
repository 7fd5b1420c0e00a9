<?xml version="1.0" encoding="utf-8"?>
<!-- The City Signal gauge, for the launcher icon and the launch screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M37.74,70.76 A23,23 0 0 1 31.16,51.8 M33.65,43.79 A23,23 0 0 1 49.81,31.89 M58.19,31.89 A23,23 0 0 1 74.35,43.79"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="6" />
    <path
        android:pathData="M76.84,51.8 A23,23 0 0 1 70.26,70.76"
        android:strokeAlpha="0.4"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="6" />
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M44.77,59.51 A10.5,10.5 0 1 1 63.23,59.51 L55.2,74.29 Q54,76.5 52.8,74.29 Z M49.8,54.5 A4.2,4.2 0 1 0 58.2,54.5 A4.2,4.2 0 1 0 49.8,54.5 Z" />
</vector>
