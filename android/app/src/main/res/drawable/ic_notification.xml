<?xml version="1.0" encoding="utf-8"?>
<!-- The City Signal gauge, cropped for the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="58"
    android:viewportHeight="58">
    <group
        android:translateX="-25"
        android:translateY="-25">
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
    </group>
</vector>
